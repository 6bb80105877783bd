export { SubjectsScreen as default } from '@/features/subjects/components/subjects-screen';
