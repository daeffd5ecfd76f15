import type { Published } from '../publishing/published';

export const MAX_BODY_LENGTH = 20_000;
export const MAX_LESSON_PICTURES = 20;

/** Unicode's object replacement character: in a body, it stands where the next of the `imageKeys` is shown. */
export const PICTURE_MARK = '\uFFFC';

/** The body is plain text, never HTML. */
export interface LessonPage {
  body: string;
  imageKeys: string[];
}

export interface LessonContent extends LessonPage {
  title: string;
  topicId: string;
}

export interface ReviewLesson extends Published, LessonContent {
  updatedAt: string;
}

export type LessonSummary = Omit<ReviewLesson, keyof LessonPage>;

/** The text before the first picture, and the text after each. Pictures that have no mark come last. */
export function passagesOf({ body, imageKeys }: LessonPage): string[] {
  const passages = body.split(PICTURE_MARK);
  return Array.from({ length: imageKeys.length + 1 }, (_, place) => passages[place] ?? '');
}

function spliced(items: readonly string[], start: number, count: number, ...added: string[]): string[] {
  return [...items.slice(0, start), ...added, ...items.slice(start + count)];
}

function pageOf(passages: readonly string[], imageKeys: string[]): LessonPage {
  // Text pasted from a document with pictures brings marks of its own.
  return { body: passages.map((text) => text.replaceAll(PICTURE_MARK, '')).join(PICTURE_MARK), imageKeys };
}

export function withPassage(page: LessonPage, place: number, text: string): LessonPage {
  return pageOf(spliced(passagesOf(page), place, 1, text), page.imageKeys);
}

/** Puts a picture, and an empty passage, under the passage at `place`. */
export function withPicture(page: LessonPage, place: number, imageKey: string): LessonPage {
  return pageOf(spliced(passagesOf(page), place + 1, 0, ''), spliced(page.imageKeys, place, 0, imageKey));
}

/** The passages on either side become one. */
export function withoutPicture(page: LessonPage, place: number): LessonPage {
  const passages = passagesOf(page);
  const joined = passages
    .slice(place, place + 2)
    .filter(Boolean)
    .join('\n\n');
  return pageOf(spliced(passages, place, 2, joined), spliced(page.imageKeys, place, 1));
}
