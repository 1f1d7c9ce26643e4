export default {
  segments: {
    inbox: 'Inbox',
    friends: 'Friends',
    groups: 'Groups',
  },
  offline: "You're offline. This may be out of date.",
  empty: {
    title: 'Time for a game?',
    withFriends: 'Send your friends a Buzz. Their replies and their own Buzzes show up here.',
    withoutFriends:
      "A Buzz tells your friends it's time to play. Add a friend to send your first one.",
  },
  defaultMessage: 'Up for a game?',
  notificationTitle: '{{name}} wants to play',
  unread: 'Unread',
  past: 'Past',
  youTo: 'You to {{names}}',
  senderToGroup: '{{name}} to {{group}}',
  others: '{{total}} others',
  again: 'Buzz again',
  back: 'Buzz back',
  openLocation: 'View location',
  reply: {
    join: 'Join',
    cant: "Can't",
  },
  changeReply: 'Change',
  ownReply: {
    join: "You're joining",
    cant: "You can't make it",
  },
  pastReply: {
    join: "You said you'd join",
    cant: "You couldn't make it",
  },
  replySummary: {
    join: {
      one: '{{names}} joins',
      other: '{{names}} join',
    },
    cant: {
      one: "{{names}} can't",
      other: "{{names}} can't",
    },
    none: {
      one: "{{names}} hasn't answered",
      other: "{{names}} haven't answered",
    },
  },
  replySections: {
    join: 'Joining',
    cant: "Can't make it",
    none: 'No answer',
  },
  missing: {
    title: "This Buzz isn't here",
    message: 'It was sent to another account, or its sender has left Carreau.',
  },
  notice: {
    cancelled: 'Your reservation on {{date}} at {{time}} ({{court}}) was cancelled.',
    locationHidden: 'This location is no longer available in Carreau.',
    reason: 'Reason: {{reason}}',
  },
  permission: {
    ask: 'Get a notification when a friend wants to play.',
    turnOn: 'Turn on',
    blocked: 'Notifications are off on this phone.',
  },
  new: {
    title: 'New Buzz',
    message: 'Message (optional)',
    location: 'Location',
    time: 'Time',
    day: 'Day',
    optional: 'Optional',
    chooseLocation: 'Where do you want to play?',
    clearLocation: 'Remove location',
    clearTime: 'Remove time',
    recipients: 'Who gets it?',
    chooseRecipients: 'Choose who gets it',
    send: {
      one: 'Send to {{count}} player',
      other: 'Send to {{count}} players',
    },
    remaining: {
      one: 'You can send {{count}} more Buzz today.',
      other: 'You can send {{count}} more Buzzes today.',
    },
    offline: 'Sending a Buzz needs a connection.',
    sent: 'Buzz sent',
  },
  errors: {
    buzz_limit_reached: "You've sent today's 20 Buzzes. You can send more after midnight.",
    too_many_recipients: 'A Buzz can go to 50 players at most. Choose fewer.',
    no_recipients: "This Buzz can't reach any of these players. Choose someone else.",
    recipient_not_allowed: 'Someone you chose is no longer a friend or in one of your groups.',
    buzz_time_past: 'That time has passed. Choose a later one.',
    buzz_time_too_distant: 'Choose a day within the next 60 days.',
    buzz_expired: 'This Buzz is past, so you can no longer reply.',
  },
} as const;
