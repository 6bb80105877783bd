export { CullingScreen as default } from '@/features/culling/components/culling-screen';
