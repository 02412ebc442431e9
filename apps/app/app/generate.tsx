export { GenerateScreen as default } from '@/features/generate/generate-screen';
