export { BookLayout as default } from '../../features/shell/book-layout';
