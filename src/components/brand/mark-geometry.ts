/** The side of the square that `MARK_PATH` is drawn in. */
export const MARK_SIZE = 96;

/** A raised hand whose palm is a map pin with a heart. Fill it with the `evenodd` rule. */
export const MARK_PATH = [
  'M25 51V17a6 6 0 0 1 12 0v22a1.6 1.6 0 0 0 3.2 0V9a6 6 0 0 1 12 0v28.5a1.6 1.6 0 0 0 3.2 0V14',
  'a6 6 0 0 1 12 0v26a1.6 1.6 0 0 0 3.2 0V26a5.7 5.7 0 0 1 11.4 0v25c0 19-17 33-28 41.5',
  'a4 4 0 0 1-5 0C37 84 23 72 9.5 49.5a6.2 6.2 0 0 1 10.2-7Z',
  'M52 54.5c-4-7-13.5-4.5-13.5 3.5 0 6.5 7.5 12 13.5 16.5C58 70 65.5 64.5 65.5 58c0-8-9.5-10.5-13.5-3.5Z',
].join('');
