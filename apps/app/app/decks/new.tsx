export { DeckEditorScreen as default } from '@/features/deck-editor/deck-editor-screen';
