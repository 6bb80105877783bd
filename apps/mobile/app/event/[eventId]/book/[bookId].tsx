export { BookScreen as default } from '@/features/books/components/book-screen';
