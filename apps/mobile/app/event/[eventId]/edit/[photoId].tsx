export { EditorScreen as default } from '@/features/editor/components/editor-screen';
