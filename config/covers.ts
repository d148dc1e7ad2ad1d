import appointment from '@/assets/covers/appointment.webp';
import birthday from '@/assets/covers/birthday.webp';
import funeral from '@/assets/covers/funeral.webp';
import meetup from '@/assets/covers/meetup.webp';
import other from '@/assets/covers/other.webp';
import school from '@/assets/covers/school.webp';
import wedding from '@/assets/covers/wedding.webp';
import type { Category } from '@/types/generated';

/** The cover of an event without a `coverUrl`, by category. */
export const defaultCovers: Record<Category, number> = {
  meetup,
  appointment,
  school,
  birthday,
  wedding,
  funeral,
  other,
};

/** The categories whose default cover needs a dark status bar. */
export const lightCoverCategories: Category[] = ['appointment', 'school', 'birthday', 'wedding'];
