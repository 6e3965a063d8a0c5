import { defineText } from '../define-text';

export const deck = defineText({
  en: {
    actions: 'Actions on this offer',
    openDetail: 'Open the details',
    noDescription: 'The full text is in the original posting.',
    loading: 'Finding offers for you…',
    empty: 'No new offers for your criteria',
    emptyHelp: 'New offers arrive every day. More sectors or skills will bring you more.',
    widen: 'Widen my criteria',
    seeFavourites: 'See favourites',
    failed: 'Offers could not be loaded',
    outOfSaved: 'You have seen all the saved offers',
    outOfSavedHelp: 'More will load when the network is back.',
  },
  fr: {
    actions: 'Actions sur cette offre',
    openDetail: 'Ouvrir le détail',
    noDescription: 'Le texte complet est dans l’annonce d’origine.',
    loading: 'Recherche d’offres pour vous…',
    empty: 'Aucune nouvelle offre pour vos critères',
    emptyHelp:
      'Des offres arrivent chaque jour. Ajoutez des secteurs ou des compétences pour en voir plus.',
    widen: 'Élargir mes critères',
    seeFavourites: 'Voir mes favoris',
    failed: 'Impossible de charger les offres',
    outOfSaved: 'Vous avez vu toutes les offres enregistrées',
    outOfSavedHelp: 'La suite se chargera au retour du réseau.',
  },
  mg: {
    actions: 'Azo atao amin’ity tolotra ity',
    openDetail: 'Sokafy ny antsipirihany',
    noDescription: 'Ao amin’ny filazana tany am-boalohany ny lahatsoratra feno.',
    loading: 'Mitady tolotr’asa ho anao…',
    empty: 'Tsy misy tolotra vaovao mifanaraka amin’ny safidinao',
    emptyHelp:
      'Misy tolotra vaovao isan’andro. Ampio sehatr’asa na fahaiza-manao mba hahitana bebe kokoa.',
    widen: 'Hanitatra ny safidiko',
    seeFavourites: 'Hijery ny ankafizina',
    failed: 'Tsy azo ny tolotr’asa',
    outOfSaved: 'Efa hitanao daholo ny tolotra voatahiry',
    outOfSavedHelp: 'Ho tonga ny tohiny rehefa miverina ny tambajotra.',
  },
});
