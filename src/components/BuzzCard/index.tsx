import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Badge} from 'components/Badge';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useServerNow} from 'data/api/useServerNow';
import type {Buzz} from 'data/queries/inbox';
import {useTranslation} from 'i18n';
import {formatBuzzTitle, formatReplies} from './describeBuzz';
import {ItemHeading} from './ItemHeading';
import {ReplyControls} from './ReplyControls';
import {useStyles} from './styles';

const CLOCK_INTERVAL_MS = 30_000;

interface BuzzCardProps {
  buzz: Buzz;
  /** For a screen that shows these itself. */
  isLocationHidden?: boolean;
  areRepliesHidden?: boolean;
  onPress?(): void;
}

function ReplyBadges({buzz}: {buzz: Buzz}) {
  const styles = useStyles();
  const translator = useTranslation();
  return (
    <View style={styles.badges}>
      {(['join', 'cant', null] as const).map(reply => {
        const label = formatReplies(buzz, reply, translator);
        return (
          label && (
            <Badge
              key={String(reply)}
              label={label}
              tone={reply === 'join' ? 'success' : 'neutral'}
            />
          )
        );
      })}
    </View>
  );
}

/** A sent or received Buzz; a received one has Join and Can't. */
export function BuzzCard({
  buzz,
  isLocationHidden,
  areRepliesHidden,
  onPress,
  children,
}: PropsWithChildren<BuzzCardProps>) {
  const styles = useStyles();
  const translator = useTranslation();
  const {t, formatDay, formatTime, formatTimeAgo} = translator;
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const isPast = Date.parse(buzz.expiresAt) <= now;
  const location = isLocationHidden ? null : buzz.location;
  const Summary = onPress ? Touchable : View;
  return (
    <Card>
      <Summary {...(onPress && {onPress})} style={styles.summary}>
        <ItemHeading
          leading={<Avatar name={buzz.sender.displayName} />}
          title={formatBuzzTitle(buzz, translator)}
          subtitle={formatTimeAgo(buzz.createdAt, now)}
          isUnread={buzz.isUnread}
        />
        <Text variant="reading" color={isPast ? 'textMuted' : 'text'}>
          {buzz.message || t('buzz.defaultMessage')}
        </Text>
        {(location || buzz.proposedAt || isPast) && (
          <View style={styles.badges}>
            {location && <Badge icon="location" label={location.name} />}
            {buzz.proposedAt && (
              <Badge
                icon="time"
                label={`${formatDay(buzz.proposedAt, now)} ${formatTime(buzz.proposedAt)}`}
              />
            )}
            {isPast && <Badge tone="highlight" icon="hourglass" label={t('buzz.past')} />}
          </View>
        )}
        {!areRepliesHidden && buzz.recipients.length > 0 && <ReplyBadges buzz={buzz} />}
      </Summary>
      {/* The key resets the controls when a list recycles this card for another Buzz. */}
      {!buzz.isOwn && <ReplyControls key={buzz.id} buzz={buzz} isPast={isPast} />}
      {children}
    </Card>
  );
}
