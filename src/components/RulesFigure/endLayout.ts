export const BOULE_RADIUS_CM = 3.75;
export const JACK_RADIUS_CM = 1.5;

export type Team = 'A' | 'B';

export interface PlayedBoule {
  team: Team;
  /** From the boule's edge to the jack's edge, as a tape measures it. */
  distanceCm: number;
  /** Clockwise from the right of the jack. */
  angleDegrees: number;
}

/** The boules of a finished end, seen from above. */
export interface EndLayout {
  boules: PlayedBoule[];
  /** The distance from the jack's centre to a boundary line on its right. */
  boundaryCm?: number;
}

export interface EndScore {
  /** Undefined for a void end. */
  team: Team | undefined;
  scoringBoules: PlayedBoule[];
  /** The distance that a boule must beat to score. Infinity when one team has no live boule. */
  thresholdCm: number;
}

/** `positions` are pairs of `distanceCm` and `angleDegrees`. */
export function createBoules(team: Team, ...positions: [number, number][]): PlayedBoule[] {
  return positions.map(([distanceCm, angleDegrees]) => ({team, distanceCm, angleDegrees}));
}

/** The boule's centre relative to the jack's centre, in centimetres. */
export function calculateOffset({distanceCm, angleDegrees}: PlayedBoule) {
  const radiusCm = JACK_RADIUS_CM + distanceCm + BOULE_RADIUS_CM;
  const angle = (angleDegrees * Math.PI) / 180;
  return {x: radiusCm * Math.cos(angle), y: radiusCm * Math.sin(angle)};
}

export function isDeadBoule(boule: PlayedBoule, {boundaryCm = Infinity}: EndLayout): boolean {
  return calculateOffset(boule).x - BOULE_RADIUS_CM > boundaryCm;
}

export function calculateEndScore(layout: EndLayout): EndScore {
  const liveBoules = layout.boules.filter(boule => !isDeadBoule(boule, layout));
  const getBestDistance = (team: Team) =>
    Math.min(...liveBoules.filter(boule => boule.team === team).map(boule => boule.distanceCm));
  const thresholdCm = Math.max(getBestDistance('A'), getBestDistance('B'));
  const scoringBoules = liveBoules.filter(boule => boule.distanceCm < thresholdCm);
  return {team: scoringBoules[0]?.team, scoringBoules, thresholdCm};
}
