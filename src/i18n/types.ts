interface PluralMessage {
  one: string;
  other: string;
}

/** The shape of the English messages, with any text. */
export type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

export type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

type MessageAt<Messages, Path> =
  Path extends `${infer Head extends keyof Messages & string}.${infer Rest}`
    ? MessageAt<Messages[Head], Rest>
    : Messages[Path & keyof Messages];

type Placeholder<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;

type ParameterName<Message> = Message extends PluralMessage
  ? 'count' | Placeholder<Message['other']>
  : Placeholder<Message>;

/** The arguments that follow the key: one object with a value for each placeholder, or none. */
export type MessageArguments<Messages, Path> = [ParameterName<MessageAt<Messages, Path>>] extends [
  never,
]
  ? []
  : [Record<ParameterName<MessageAt<Messages, Path>>, string | number>];
