export { DraftScreen as default } from '@/features/generate/draft-screen';
