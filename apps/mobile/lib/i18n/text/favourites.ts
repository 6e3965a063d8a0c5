import { defineText } from '../define-text';

export const favourites = defineText({
  en: {
    empty: 'No favourites yet',
    emptyHelp: 'Tap ☆ on an offer to keep it here',
    notLoaded: 'Your favourites could not be loaded',
    status: { active: 'Active', expired: 'Expired' },
    remove: 'Remove from favourites: {{title}}',
    removing: 'Remove',
    removed: 'Removed from favourites',
  },
  fr: {
    empty: 'Pas encore de favori',
    emptyHelp: 'Touchez ☆ sur une offre pour la garder ici',
    notLoaded: 'Vos favoris n’ont pas pu être chargés',
    status: { active: 'En cours', expired: 'Expirée' },
    remove: 'Retirer des favoris\u00a0: {{title}}',
    removing: 'Retirer',
    removed: 'Retirée des favoris',
  },
  mg: {
    empty: 'Mbola tsy misy ankafizina',
    emptyHelp: 'Tsindrio ny ☆ eo amin’ny tolotra mba hitehirizana azy eto',
    notLoaded: 'Tsy azo ny ankafizinao',
    status: { active: 'Mbola misy', expired: 'Lany fe-potoana' },
    remove: 'Esory amin’ny ankafizina: {{title}}',
    removing: 'Esorina',
    removed: 'Nesorina tao amin’ny ankafizina',
  },
});
