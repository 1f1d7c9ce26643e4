import Joi from 'joi';
import type {StoredValueDefinition} from 'data/storage/storedValue';
import {useStoredState} from 'data/storage/useStoredState';

/** A section, unlike a scroll offset, stays valid in another language, text size or revision. */
interface ReadingPosition {
  chapterId: string;
  sectionId: string;
}

const positionsSchema = Joi.array().items(
  Joi.object<ReadingPosition>({
    chapterId: Joi.string().required(),
    sectionId: Joi.string().required(),
  }),
);

const storedPositions: StoredValueDefinition<ReadingPosition[]> = {
  scope: 'device',
  name: 'readingPositions',
  version: 1,
  parse: data => Joi.attempt(data, positionsSchema),
};

/** One position per unfinished chapter, the most recent first. */
export function useReadingPositions() {
  const {value: positions = [], setValue} = useStoredState(storedPositions);
  return {
    positions,
    /** Without `sectionId`, it removes the chapter's position. */
    savePosition(chapterId: string, sectionId: string | undefined) {
      const otherPositions = positions.filter(position => position.chapterId !== chapterId);
      setValue(sectionId ? [{chapterId, sectionId}, ...otherPositions] : otherPositions);
    },
  };
}
