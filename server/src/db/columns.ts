import {customType, timestamp, uuid} from 'drizzle-orm/pg-core';

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, as in a JavaScript Date, so that a value survives the round trip through a cursor. */
export const createTimestampColumn = () => timestamp({withTimezone: true, precision: 3});

/** A point of the `cube` extension, whose GiST index orders rows by distance. */
export const createCubeColumn = customType<{data: string}>({dataType: () => 'cube'});
