export default {
  title: 'Profile',
  rating: 'Playing strength {{rating}}',
  editName: 'Change name',
  nameSaved: 'Name saved',
  reservations: 'My reservations',
  stickers: 'Court stickers',
  club: 'Club dashboard',
  settings: 'Settings',
  language: 'Language',
  theme: 'Theme',
  followPhone: 'Same as phone',
  themes: {
    dark: 'Dark',
    light: 'Light',
  },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your games stay in your account. You can sign in again with a code by e-mail.',
  unsentEnds: {
    one: "{{count}} end hasn't been sent yet. If you sign out now, it's lost.",
    other: "{{count}} ends haven't been sent yet. If you sign out now, they're lost.",
  },
  privacy: 'Privacy',
  export: 'Export my data',
  notifications: {
    title: 'Notifications',
    offline: 'Changing these settings needs a connection.',
    explanation: 'Every Buzz appears in your inbox, whatever you choose here.',
  },
  switches: {
    pushEnabled: {
      title: 'Buzz notifications',
      description: 'Shown while Carreau is open.',
    },
    buzzEmailEnabled: {
      title: 'Buzz by e-mail',
      description: "When a Buzz hasn't reached your phone after a minute.",
    },
    checkInsFriendsOnly: {
      title: 'Show my check-ins to friends only',
      description: 'Others see only how many players are there.',
    },
  },
  deletion: {
    title: 'Delete account',
    action: 'Delete my account',
    removed: 'What is deleted',
    kept: 'What stays',
    identity: {
      title: 'Your profile',
      description: 'Name, e-mail address, delivery addresses and playing strength.',
    },
    social: {
      title: 'Friends and Buzzes',
      description: 'Your friendships, your Buzzes and your replies.',
    },
    activity: {
      title: 'Reservations and rankings',
      description: 'Your check-in too. A game in progress is abandoned.',
    },
    games: {
      title: 'Past games',
      description: 'Other players keep them, with you as “Former player”.',
    },
    shared: {
      title: 'Locations and groups',
      description: 'Locations you registered stay on the map. Your groups pass to another member.',
    },
    offline: 'Deleting your account needs a connection.',
    confirmTitle: 'Delete your account for good?',
    confirmMessage:
      "This deletes {{email}} and can't be undone. Past games and locations stay, without your name.",
    confirm: 'Delete for good',
    done: 'Your account has been deleted',
  },
  about: {
    title: 'About Carreau',
    version: 'Version {{version}}',
    meaning:
      'A carreau is the perfect shot: your boule knocks the other one away and takes its spot.',
    privacy: 'Your position is used to find courts and check in. It is never stored.',
    credits: 'Data and credits',
    places: 'Place names',
    placesCredit: 'GeoNames, CC BY 4.0; filtered',
    postcodes: 'Postcodes',
    postcodesCredit:
      'This product includes GeoLite2 data created by MaxMind, available from https://www.maxmind.com. CC BY-SA 4.0; filtered and aggregated',
    map: 'Map',
    mapCredit: '© Mapbox, © OpenStreetMap contributors',
    typeface: 'Typeface and icons',
    typefaceCredit: 'Nunito (SIL Open Font License), Ionicons (MIT)',
  },
  errors: {},
} as const;
