export { cn } from '@gluestack-ui/utils/nativewind-utils';
