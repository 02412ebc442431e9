export { FlashcardsScreen as default } from '@/features/flashcards/flashcards-screen';
