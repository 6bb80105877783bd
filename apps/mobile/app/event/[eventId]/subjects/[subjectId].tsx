export { SubjectScreen as default } from '@/features/subject-gallery/components/subject-screen';
