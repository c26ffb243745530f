/** server/src, for the files that are read at run time. The path also holds from the bundle in server/dist. */
export const SOURCE_DIRECTORY = new URL('../src/', import.meta.url);
