import appointment from '@/assets/covers/appointment.webp';
import appointmentCalendar from '@/assets/covers/appointment-calendar.webp';
import appointmentCoffee from '@/assets/covers/appointment-coffee.webp';
import birthday from '@/assets/covers/birthday.webp';
import birthdayBalloons from '@/assets/covers/birthday-balloons.webp';
import birthdayPresents from '@/assets/covers/birthday-presents.webp';
import funeral from '@/assets/covers/funeral.webp';
import meetup from '@/assets/covers/meetup.webp';
import meetupCoast from '@/assets/covers/meetup-coast.webp';
import meetupLanterns from '@/assets/covers/meetup-lanterns.webp';
import meetupNight from '@/assets/covers/meetup-night.webp';
import other from '@/assets/covers/other.webp';
import otherDiamonds from '@/assets/covers/other-diamonds.webp';
import otherTriangles from '@/assets/covers/other-triangles.webp';
import school from '@/assets/covers/school.webp';
import schoolBooks from '@/assets/covers/school-books.webp';
import schoolBuilding from '@/assets/covers/school-building.webp';
import wedding from '@/assets/covers/wedding.webp';
import type { Category } from '@/types/generated';

/** `server/src/web/default_cover.rs` lists the same covers in the same order. */
const defaultCovers: Record<Category, [number, ...number[]]> = {
  meetup: [meetup, meetupLanterns, meetupCoast, meetupNight],
  appointment: [appointment, appointmentCalendar, appointmentCoffee],
  school: [school, schoolBooks, schoolBuilding],
  birthday: [birthday, birthdayBalloons, birthdayPresents],
  wedding: [wedding],
  funeral: [funeral],
  other: [other, otherTriangles, otherDiamonds],
};

/** The categories whose default covers need a dark status bar. */
export const lightCoverCategories: Category[] = ['appointment', 'school', 'birthday', 'wedding'];

/** Returns the cover of an event without a `coverUrl`. The last byte of `eventId` selects it. */
export function selectDefaultCover(category: Category, eventId?: string): number {
  const covers = defaultCovers[category];
  const lastByte = eventId ? parseInt(eventId.slice(-2), 16) : 0;
  return covers[lastByte % covers.length] ?? covers[0];
}
