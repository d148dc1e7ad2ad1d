import appointment from '@/assets/covers/appointment.webp';
import birthday from '@/assets/covers/birthday.webp';
import funeral from '@/assets/covers/funeral.webp';
import meetup from '@/assets/covers/meetup.webp';
import other from '@/assets/covers/other.webp';
import school from '@/assets/covers/school.webp';
import wedding from '@/assets/covers/wedding.webp';

/** The cover of an event without a `coverUrl`, by category. */
export const defaultCovers = { meetup, appointment, school, birthday, wedding, funeral, other };
