import Speech from '@mhpdev/react-native-speech';
import type {Services} from '../types';

const VOICE_LANGUAGE_TAGS = {en: 'en-GB', nl: 'nl-NL', fr: 'fr-FR'};

/** Both calls reject on a phone without a speech engine. Spoken text is also on screen, so that is only logged. */
export const speech: Services['speech'] = {
  speak(text, language) {
    Speech.speak(text, {language: VOICE_LANGUAGE_TAGS[language], ducking: true}).catch(
      console.warn,
    );
  },
  stop() {
    Speech.stop().catch(console.warn);
  },
};
