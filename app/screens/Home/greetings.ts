import type { TargetLanguage } from '@/api/generated';

const MORNING_START_HOUR = 5;
const AFTERNOON_START_HOUR = 12;

interface Greetings {
  morning: string;
  afternoon: string;
  evening: string;
  eveningStartHour: number;
}

const GREETINGS: Record<TargetLanguage, Greetings> = {
  en: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
    eveningStartHour: 18,
  },
  de: {
    morning: 'Guten Morgen',
    afternoon: 'Guten Tag',
    evening: 'Guten Abend',
    eveningStartHour: 18,
  },
  es: {
    morning: 'Buenos días',
    afternoon: 'Buenas tardes',
    evening: 'Buenas noches',
    eveningStartHour: 21,
  },
  fr: { morning: 'Bonjour', afternoon: 'Bonjour', evening: 'Bonsoir', eveningStartHour: 18 },
  it: {
    morning: 'Buongiorno',
    afternoon: 'Buon pomeriggio',
    evening: 'Buonasera',
    eveningStartHour: 17,
  },
  pt: { morning: 'Bom dia', afternoon: 'Boa tarde', evening: 'Boa noite', eveningStartHour: 18 },
};

export function getGreeting(targetLang: TargetLanguage, hour: number): string {
  const { morning, afternoon, evening, eveningStartHour } = GREETINGS[targetLang];
  if (hour < MORNING_START_HOUR || hour >= eveningStartHour) return evening;
  return hour < AFTERNOON_START_HOUR ? morning : afternoon;
}
