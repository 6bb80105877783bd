export { SubjectScreen as default } from '@/features/subjects/components/subject-screen';
