export { DeckScreen as default } from '@/features/deck/deck-screen';
