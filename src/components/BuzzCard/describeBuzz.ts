import type {Buzz, Reply} from 'data/queries/inbox';
import type {Translator} from 'i18n';

const MAX_NAME_COUNT = 3;

/** "Anouk and Maud", or "Anouk, Maud and 4 others". */
function formatFirstNames(players: {displayName: string}[], {t, formatList}: Translator): string {
  const names = players.map(player => player.displayName.replace(/ .*/, ''));
  const shownCount = MAX_NAME_COUNT - 1;
  return formatList(
    names.length <= MAX_NAME_COUNT
      ? names
      : [...names.slice(0, shownCount), t('buzz.others', {total: names.length - shownCount})],
  );
}

export function formatBuzzTitle(
  {isOwn, sender, group, recipients}: Buzz,
  translator: Translator,
): string {
  const {t} = translator;
  if (!isOwn) {
    return group
      ? t('buzz.senderToGroup', {name: sender.displayName, group: group.name})
      : sender.displayName;
  }
  const names = group?.name ?? formatFirstNames(recipients, translator);
  return names ? t('buzz.youTo', {names}) : t('common.you');
}

/** Undefined when no recipient gave `reply`. */
export function formatReplies(
  {recipients}: Buzz,
  reply: Reply | null,
  translator: Translator,
): string | undefined {
  const players = recipients.filter(recipient => recipient.reply === reply);
  const values = {count: players.length, names: formatFirstNames(players, translator)};
  return players.length === 0
    ? undefined
    : translator.t(`buzz.replySummary.${reply ?? 'none'}`, values);
}
