import {SARPHATIPARK, type TestPlayer} from '../support/factories.ts';
import {createDailyHours, createSlotValues} from '../support/reservationFactories.ts';
import {NEW_STICKER_REQUEST} from '../support/stickerFactories.ts';
import type {Operation} from './operations.ts';
import {createBearerHeaders, type SampleRequest} from './sampleRequest.ts';
import {type Scenario, SIGN_IN_CODE} from './scenario.ts';

/** `caller` defaults to the club's board member for a `board` route, and to `player` otherwise. */
type RouteSample = Pick<SampleRequest, 'params' | 'query' | 'body'> & {caller?: TestPlayer};
type RouteSamples = Record<string, RouteSample>;

const CURSOR_ID = '00000000-0000-4000-8000-000000000000';
const FIRST_PAGE = {limit: 20, cursor: `${Date.UTC(2100, 0)}_${CURSOR_ID}`};
const MAP_FILTERS = {isPlayingNow: false, isClub: false, usesReservations: false};

function createAccountSamples({player}: Scenario): RouteSamples {
  return {
    getHealth: {},
    getRules: {},
    requestCode: {body: {email: 'new.player@example.com', language: 'fr'}},
    verifyCode: {body: {email: player.email, code: SIGN_IN_CODE, language: 'nl'}},
    signOut: {},
    getCurrentUser: {},
    updateCurrentUser: {
      body: {
        displayName: 'Sanne',
        language: 'fr',
        pushEnabled: false,
        buzzEmailEnabled: false,
        checkInsFriendsOnly: true,
      },
    },
    registerPushToken: {body: {token: 'new-push-token'}},
    exportAccount: {},
    deleteAccount: {},
  };
}

function createLocationSamples({location, position}: Scenario): RouteSamples {
  const params = {id: location.id};
  const {lat, lon} = position;
  const bounds = {north: 52.4, south: 52.3, east: 5, west: 4.8, zoom: 12};
  return {
    searchPlaces: {query: {query: '9000 Gent', language: 'nl', countryCode: 'BE'}},
    geocodeAddress: {query: {postcode: '9000', city: 'Gent', countryCode: 'BE', language: 'nl'}},
    reverseGeocode: {body: {lat, lon, language: 'nl'}},
    listNearbyLocations: {query: {lat, lon, limit: 1, ...MAP_FILTERS}},
    getViewport: {query: {...bounds, ...MAP_FILTERS}},
    searchLocations: {query: {query: 'sarphati', limit: 20}},
    listOwnLocations: {},
    getLocation: {params},
    registerLocation: {body: SARPHATIPARK},
    updateLocation: {params, body: {...SARPHATIPARK, courtCount: 5}},
    createReport: {params, body: {reason: 'other', comment: 'The gate is locked'}},
    createCheckIn: {body: {locationId: location.id, ...position}},
    getCurrentCheckIn: {},
    deleteCurrentCheckIn: {},
  };
}

function createGameSamples({location, finishedGame}: Scenario): RouteSamples {
  return {
    listPastGames: {query: {...FIRST_PAGE, locationId: location.id}},
    getCurrentGame: {},
    getGame: {params: {id: finishedGame.id}},
    listOpenLobbies: {params: {id: location.id}},
    getStats: {},
    getLeaderboard: {params: {id: location.id}},
  };
}

function createStickerSamples(scenario: Scenario): RouteSamples {
  const {linkedSticker, stickerRequest, location, position, friend} = scenario;
  return {
    getSticker: {params: {code: linkedSticker.code}},
    linkSticker: {
      caller: friend,
      params: {code: stickerRequest.codes[0]},
      body: {courtId: location.courts[1].id, position},
    },
    listStickerRequests: {},
    createStickerRequest: {body: NEW_STICKER_REQUEST},
  };
}

function createClubSamples({club, block, reservation}: Scenario): RouteSamples {
  const params = {id: club.id};
  const courtId = club.location.courts[2].id;
  const decision = {action: 'cancel', fingerprint: 'unused', reason: 'New opening hours'};
  const slot = createSlotValues(club, {date: '2027-05-14', time: '15:00'});
  return {
    listAccessRequests: {},
    createAccessRequest: {body: {locationId: club.location.id, clubName: 'Amstel', role: 'Chair'}},
    listManagedClubs: {caller: club.boardMember},
    getClub: {params},
    getClubDay: {params, query: {date: '2027-05-13'}},
    updateClub: {
      params,
      body: {
        name: 'De Amstel',
        usesReservations: true,
        slotMinutes: 60,
        needsSetup: false,
        openingSlots: createDailyHours('10:00', '24:00'),
        decision,
      },
    },
    createClubCourt: {params, body: {label: 'Hall', reservable: true}},
    updateClubCourt: {
      params: {...params, courtId},
      body: {label: 'Terrace', reservable: false, isArchived: false, decision},
    },
    createBlockedDates: {
      params,
      body: {
        firstDate: '2027-05-15',
        lastDate: '2027-05-16',
        courtIds: [courtId],
        reason: 'Tournament',
        decision,
      },
    },
    deleteBlockedDates: {params: {...params, blockId: block.id}},
    cancelClubReservation: {
      params: {...params, reservationId: reservation.id},
      body: {reason: 'Flooded'},
    },
    getAvailability: {params: {id: club.location.id}, query: {date: '2027-05-13'}},
    createReservation: {body: JSON.parse(JSON.stringify(slot))},
    listReservations: {query: {period: 'upcoming', limit: 20, cursor: `0_${CURSOR_ID}`}},
    cancelReservation: {params: {id: reservation.id}},
    getCurrentReservation: {params: {id: reservation.courtId}},
  };
}

function createSocialSamples(scenario: Scenario): RouteSamples {
  const {friend, secondFriend, blockedPlayer, lobbyGuest, group, buzz, location} = scenario;
  return {
    searchPlayers: {query: {query: 'joris'}},
    listSuggestedPlayers: {},
    getPlayer: {params: {id: friend.id}},
    listFriends: {},
    addFriend: {params: {id: lobbyGuest.id}},
    removeFriend: {params: {id: friend.id}},
    listBlockedPlayers: {},
    blockPlayer: {params: {id: friend.id}},
    unblockPlayer: {params: {id: blockedPlayer.id}},
    listGroups: {},
    createGroup: {body: {name: 'Team', memberIds: [friend.id]}},
    renameGroup: {params: {id: group.id}, body: {name: 'Team'}},
    deleteGroup: {params: {id: group.id}},
    addGroupMembers: {params: {id: group.id}, body: {memberIds: [secondFriend.id]}},
    removeGroupMember: {params: {id: group.id, userId: friend.id}},
    sendBuzz: {
      body: {
        recipientIds: [friend.id],
        groupId: group.id,
        locationId: location.id,
        proposedAt: '2027-05-12T18:00:00.000Z',
        message: 'A game after work?',
      },
    },
    getBuzzAllowance: {},
    getBuzz: {params: {id: buzz.id}},
    replyToBuzz: {params: {id: buzz.id}, body: {reply: 'join'}},
    markBuzzRead: {params: {id: buzz.id}},
    listInbox: {query: FIRST_PAGE},
    getUnreadCount: {},
    markInboxRead: {body: {until: '2027-05-12T09:00:00.000Z'}},
  };
}

/** A valid request for each `operationId`, with a value for every optional field. */
export function createRouteSamples(scenario: Scenario): RouteSamples {
  return {
    ...createAccountSamples(scenario),
    ...createLocationSamples(scenario),
    ...createGameSamples(scenario),
    ...createStickerSamples(scenario),
    ...createClubSamples(scenario),
    ...createSocialSamples(scenario),
  };
}

/** The operation's sample, as its authorized caller sends it. */
export function createRouteRequest(
  scenario: Scenario,
  {id, method, path, access}: Operation,
): SampleRequest {
  const defaultCaller = access === 'board' ? scenario.club.boardMember : scenario.player;
  const {caller = defaultCaller, ...sample} = createRouteSamples(scenario)[id] ?? {};
  const headers = access === 'anonymous' ? {} : createBearerHeaders(caller);
  return {method, path, headers, ...sample};
}
