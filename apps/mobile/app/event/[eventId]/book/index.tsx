export { BooksScreen as default } from '@/features/books/components/books-screen';
