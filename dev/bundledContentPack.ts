// The dev server can load a dynamic import only from inside its project root, which is dev/.
export { contentPack } from '../content/contentPack';
