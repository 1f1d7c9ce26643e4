import type {SocketCommand} from '../socketClient';
import {calculateScore, type EndResult, type Game, type Score} from './score';

export type EndCommand = Extract<SocketCommand, {type: 'end_entered'}>;
export type QueuedCommand = Extract<
  SocketCommand,
  {type: 'end_entered' | 'end_undone' | 'abandon_game'}
>;

/** The unacknowledged commands of one game, oldest first. Only the first is ever sent. */
export interface CommandQueue {
  commands: QueuedCommand[];
  /** Stored before a command is first sent: that command may have reached the server. */
  sentClientId: string | null;
  /** The first command is a refused end. Nothing is sent until the player resolves it. */
  hasConflict: boolean;
}

export interface DisplayedEnd extends EndResult {
  clientId: string;
  index: number;
  isPending: boolean;
}

export const EMPTY_QUEUE: CommandQueue = {commands: [], sentClientId: null, hasConflict: false};

export function listQueuedEnds({commands}: CommandQueue): EndCommand[] {
  return commands.filter(command => command.type === 'end_entered');
}

export function hasQueuedAbandonment({commands}: CommandQueue): boolean {
  return commands.some(command => command.type === 'abandon_game');
}

/** The ends of `game` with `queue` applied. During a conflict, the server's ends alone. */
export function projectEnds(game: Game, queue: CommandQueue): DisplayedEnd[] {
  let ends: DisplayedEnd[] = game.ends.map(end => ({...end, isPending: false}));
  for (const command of queue.hasConflict ? [] : queue.commands) {
    if (command.type === 'end_undone' && ends.at(-1)?.clientId === command.endClientId) {
      ends = ends.slice(0, -1);
    }
    if (command.type === 'end_entered' && !ends.some(end => end.clientId === command.clientId)) {
      // A queued end hides another player's end of that index until the server has compared them.
      ends = [...ends.filter(end => end.index < command.index), {...command, isPending: true}];
    }
  }
  return ends;
}

export function projectScore(game: Game, queue: CommandQueue): Score {
  return calculateScore(projectEnds(game, queue));
}

export function createEndCommand(
  gameId: string,
  clientId: string,
  previousEnd: {clientId: string; index: number} | undefined,
  {team, points}: EndResult,
): EndCommand {
  return {
    type: 'end_entered',
    clientId,
    gameId,
    index: (previousEnd?.index ?? 0) + 1,
    previousEndClientId: previousEnd?.clientId ?? null,
    team,
    points,
  };
}

export function appendCommand(queue: CommandQueue, command: QueuedCommand): CommandQueue {
  return {...queue, commands: [...queue.commands, command]};
}

export function removeFirstCommand({commands}: CommandQueue): CommandQueue {
  return {...EMPTY_QUEUE, commands: commands.slice(1)};
}

/** Removes the undone end from `queue`, and appends `undo` unless that end was never sent. */
export function applyUndo(
  queue: CommandQueue,
  undo: Extract<QueuedCommand, {type: 'end_undone'}>,
): CommandQueue {
  const commands = queue.commands.filter(({clientId}) => clientId !== undo.endClientId);
  const wasNeverSent =
    commands.length < queue.commands.length && queue.sentClientId !== undo.endClientId;
  return {...queue, commands: wasNeverSent ? commands : [...commands, undo]};
}

/** The end in `game` that another player entered with the index, team and points of `command`. */
export function findEqualEnd(game: Game | undefined, {index, team, points}: EndCommand) {
  return game?.ends.find(end => end.index === index && end.team === team && end.points === points);
}

/** Removes the first end, and lets its successor follow the server's end `storedClientId`. */
export function continueFromStoredEnd(queue: CommandQueue, storedClientId: string): CommandQueue {
  const [removedCommand, ...commands] = queue.commands;
  return {
    ...EMPTY_QUEUE,
    commands: commands.map(command =>
      command.type === 'end_entered' && command.previousEndClientId === removedCommand?.clientId
        ? {...command, previousEndClientId: storedClientId}
        : command,
    ),
  };
}

/** Replaces the queued ends by `ends`, and clears the conflict. */
export function replaceQueuedEnds(queue: CommandQueue, ends: EndCommand[]): CommandQueue {
  const otherCommands = queue.commands.filter(command => command.type !== 'end_entered');
  return {...EMPTY_QUEUE, commands: [...ends, ...otherCommands]};
}
