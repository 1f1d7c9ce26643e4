import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {fr} from 'date-fns/locale/fr';
import {nl} from 'date-fns/locale/nl';
import {parseISO} from 'date-fns/parseISO';
import {createEvent} from 'ics';
import type {Context} from '../../context.ts';
import type {Language} from '../../http/schemas.ts';
import type {Job} from '../../jobs/jobQueue.ts';
import type {Mail} from '../../mail/mailer.ts';
import {convertIntervalToLocal} from '../clubs/localTime.ts';
import {formatCourtName} from '../locations/courtName.ts';
import {findUser} from '../users/service.ts';
import {isCancellable} from './limits.ts';
import {findReservation, type ReservationDetails} from './queries.ts';

const messages = {
  en: {
    locale: enGB,
    court: 'Court',
    booked: 'Your court is reserved',
    cancelled: 'Your reservation is cancelled',
    calendarHint: 'Open the attachment to add it to your calendar.',
    cancellationHint: 'You can cancel in the app until two hours before the start.',
    player: 'You cancelled this reservation.',
    board: 'The club cancelled this reservation:',
    operator: 'This location is no longer available in Carreau.',
    action: 'My reservations',
  },
  nl: {
    locale: nl,
    court: 'Baan',
    booked: 'Je baan is gereserveerd',
    cancelled: 'Je reservering is geannuleerd',
    calendarHint: 'Open de bijlage om de afspraak in je agenda te zetten.',
    cancellationHint: 'Annuleren kan in de app tot twee uur voor aanvang.',
    player: 'Je hebt deze reservering geannuleerd.',
    board: 'De club heeft deze reservering geannuleerd:',
    operator: 'Deze locatie is niet meer beschikbaar in Carreau.',
    action: 'Mijn reserveringen',
  },
  fr: {
    locale: fr,
    court: 'Terrain',
    booked: 'Votre terrain est réservé',
    cancelled: 'Votre réservation est annulée',
    calendarHint: 'Ouvrez la pièce jointe pour l’ajouter à votre agenda.',
    cancellationHint: 'Vous pouvez annuler dans l’app jusqu’à deux heures avant le début.',
    player: 'Vous avez annulé cette réservation.',
    board: 'Le club a annulé cette réservation\u00A0:',
    operator: 'Ce lieu n’est plus disponible dans Carreau.',
    action: 'Mes réservations',
  },
};

/** A cancellation has the confirmation's UID and a higher sequence, so that calendars remove the event. */
function createCalendarEvent(
  reservation: ReservationDetails,
  title: string,
): Mail['calendarEvent'] {
  const {id, start, end, status, location} = reservation;
  const isBooked = status === 'booked';
  const method = isBooked ? 'PUBLISH' : 'CANCEL';
  const {value, error} = createEvent({
    uid: id,
    productId: 'Carreau',
    method,
    sequence: isBooked ? 0 : 1,
    status: isBooked ? 'CONFIRMED' : 'CANCELLED',
    title,
    start: start.getTime(),
    startInputType: 'utc',
    end: end.getTime(),
    endInputType: 'utc',
    location: `${location.address}, ${location.city}`,
    geo: {lat: location.lat, lon: location.lon},
  });
  if (!value) {
    throw new Error(`Failed to create the calendar event of reservation ${id}`, {cause: error});
  }
  return {filename: 'carreau.ics', method, content: value};
}

function createMail(
  reservation: ReservationDetails,
  language: Language,
  {config, clock}: Context,
): Omit<Mail, 'to'> {
  const {status, clubName, courtLabel, location, cancelledBy, cancellationReason} = reservation;
  const texts = messages[language];
  const {date, startTime, endTime} = convertIntervalToLocal(reservation, reservation.timeZone);
  const day = format(parseISO(date), 'EEEE d MMMM', {locale: texts.locale});
  const court = formatCourtName(courtLabel, texts.court);
  const title = `${clubName}, ${court}`;
  const hints = isCancellable(reservation.start, clock.now())
    ? [texts.calendarHint, texts.cancellationHint]
    : [texts.calendarHint];
  return {
    language,
    subject: `${texts[status]} · ${day} ${startTime}`,
    heading: texts[status],
    highlight: `${day}, ${startTime}–${endTime}`,
    paragraphs: [
      `${title} · ${location.address}, ${location.city}`,
      cancelledBy ? `${texts[cancelledBy]} ${cancellationReason ?? ''}`.trim() : hints.join(' '),
    ],
    action: {label: texts.action, url: `${config.publicUrl}/open/reservations`},
    calendarEvent: createCalendarEvent(reservation, title),
  };
}

export const reservationMailJob: Job<{reservationId: string; status: 'booked' | 'cancelled'}> = {
  name: 'send-reservation-mail',
  async run(context, {reservationId, status}) {
    const {database, mailer} = context;
    const reservation = await findReservation(database, reservationId);
    // A delayed confirmation must not arrive after the cancellation.
    if (reservation?.status !== status) {
      return;
    }
    const user = await findUser(database, reservation.userId);
    if (user) {
      await mailer.send({to: user.email, ...createMail(reservation, user.language, context)});
    }
  },
};
