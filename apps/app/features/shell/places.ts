import {
  mdiAccountCircle,
  mdiAccountCircleOutline,
  mdiCards,
  mdiCardsOutline,
  mdiHomeVariant,
  mdiHomeVariantOutline,
  mdiMagnify,
  mdiTrashCan,
  mdiTrashCanOutline,
} from '@mdi/js';

/** The main places. A phone has room for only some of them as tabs. */
export const PLACES = [
  { name: 'home', href: '/', icon: mdiHomeVariantOutline, activeIcon: mdiHomeVariant, tab: true },
  { name: 'library', href: '/library', icon: mdiCardsOutline, activeIcon: mdiCards, tab: true },
  { name: 'search', href: '/search', icon: mdiMagnify, activeIcon: mdiMagnify, tab: false },
  { name: 'trash', href: '/trash', icon: mdiTrashCanOutline, activeIcon: mdiTrashCan, tab: false },
  {
    name: 'profile',
    href: '/profile',
    icon: mdiAccountCircleOutline,
    activeIcon: mdiAccountCircle,
    tab: true,
  },
] as const;

export type Place = (typeof PLACES)[number];
