import type { Language, Sector } from '@tolotra/shared';

/** A job's title, its skills, what the person will do, and the language when it is not French. */
export type SampleJob = readonly [
  title: string,
  skills: string,
  duties: string,
  language?: Language,
];

interface SampleSector {
  companies: readonly string[];
  jobs: readonly SampleJob[];
}

// The employers and their offers are fictional, and the text is model-written.
// prettier-ignore
export const SAMPLE_SECTORS: Record<Sector, SampleSector> = {
  administration: { companies: ['Groupe Ravintsara', 'Cabinet Lovasoa'], jobs: [
    ['Assistant(e) de direction', "secrétariat, gestion d'agenda, pack office", 'Tenir l’agenda de la direction, préparer les réunions et en rédiger les comptes rendus.'],
    ['Chargé(e) d’accueil', 'accueil, standard téléphonique, français', 'Recevoir les visiteurs, orienter les appels et enregistrer le courrier.'],
    ['Agent administratif', 'gestion administrative, archivage, excel', 'Constituer les dossiers, suivre les échéances et tenir les archives à jour.'],
  ] },
  agriculture: { companies: ['Coopérative Voly Maitso', 'Domaine Tanimena'], jobs: [
    ['Technicien(ne) agricole', 'agronomie, vulgarisation agricole, permis moto', 'Conseiller 200 producteurs, suivre les parcelles et organiser la collecte.'],
    ['Responsable d’élevage', "élevage, aviculture, gestion d'équipe", 'Conduire une ferme de 5 000 pondeuses et encadrer six ouvriers.'],
    ['Teknisianina momba ny voly vary', 'riziculture, irrigation, malgache', 'Manofana ny tantsaha amin’ny voly vary sy ny fitantanana ny rano.', 'mg'],
  ] },
  beauty: { companies: ['Institut Ylang Bleu', 'Salon Volo Soa'], jobs: [
    ['Esthéticien(ne)', 'soins esthétiques, épilation, manucure', 'Réaliser les soins en cabine et conseiller les produits adaptés.'],
    ['Coiffeur ou coiffeuse', 'coiffure, accueil', 'Assurer coupes, couleurs et tresses pour une clientèle d’habitués.'],
    ['Praticien(ne) spa', 'massage, soins esthétiques, anglais', 'Prodiguer les massages de la carte et tenir le planning des cabines.'],
  ] },
  consulting: { companies: ['Cabinet Tsinjo Études', 'Hevitra Conseil'], jobs: [
    ['Enquêteur ou enquêtrice de terrain', 'enquête de terrain, kobotoolbox, malgache', 'Interroger les ménages sur tablette et transmettre les données chaque soir.'],
    ['Chargé(e) d’études', 'étude de marché, analyse de données, excel', 'Bâtir les questionnaires, analyser les réponses et présenter les résultats.'],
    ['Consultant(e) en création d’entreprise', 'business plan, rédaction de rapports', 'Accompagner vingt jeunes entreprises jusqu’à leur premier financement.'],
  ] },
  customer_service: { companies: ['Allo Baobab', 'Feo Contact'], jobs: [
    ['Conseiller(ère) client francophone', 'relation client, appels entrants, français', 'Répondre aux clients d’une boutique en ligne et suivre leurs commandes.'],
    ['Customer support agent', 'support par chat, zendesk, anglais', 'Answer travellers by chat and e-mail, and follow each request until it is solved.', 'en'],
    ['Superviseur(e) de plateau', "relation client, gestion d'équipe, reporting", 'Animer une équipe de quinze conseillers et suivre la qualité des appels.'],
  ] },
  data_entry: { companies: ['Soratra Data', 'Kitendry Services'], jobs: [
    ['Opérateur ou opératrice de saisie', 'saisie de données, excel, orthographe', 'Saisir des factures et des fiches produits, puis contrôler chaque lot.'],
    ['Rédacteur ou rédactrice web', 'rédaction web, seo, français', 'Écrire des articles et des guides d’achat à partir d’un plan fourni.'],
    ['Annotateur ou annotatrice d’images', 'annotation de données, retouche photo', 'Détourer et classer des images selon un cahier des charges précis.'],
  ] },
  education: { companies: ['École Les Flamboyants Bleus', 'Centre Fahaizana Plus'], jobs: [
    ['Professeur(e) de mathématiques', 'enseignement, mathématiques, pédagogie', 'Enseigner de la seconde à la terminale et préparer les élèves au baccalauréat.'],
    ['English teacher', 'enseignement, anglais', 'Teach small groups of adults in the evening and assess their progress each term.', 'en'],
    ['Éducateur ou éducatrice de maternelle', 'petite enfance, pédagogie, français', 'Animer une classe de vingt enfants et faire le lien avec les parents.'],
  ] },
  engineering: { companies: ['Vato Mafy Construction', 'Masoandro Énergies'], jobs: [
    ['Conducteur ou conductrice de travaux', 'conduite de travaux, génie civil, lecture de plans', 'Planifier le chantier, coordonner les équipes et tenir les délais.'],
    ['Dessinateur ou dessinatrice en bâtiment', 'autocad, revit, métré', 'Produire les plans d’exécution et calculer les quantités.'],
    ['Ingénieur(e) en énergie solaire', 'énergie solaire, gestion de projet, autocad', 'Dimensionner des mini-réseaux ruraux et suivre leur mise en service.'],
  ] },
  finance: { companies: ['Fiduciaire Marina', 'Mutuelle Tahiry Soa'], jobs: [
    ['Comptable junior', 'comptabilité, excel, sage', 'Saisir les pièces, rapprocher les comptes et préparer les déclarations mensuelles.'],
    ['Contrôleur ou contrôleuse de gestion', 'contrôle de gestion, excel, reporting', 'Construire le budget, expliquer les écarts et tenir les tableaux de bord.'],
    ['Agent de crédit', 'analyse de crédit, microfinance, recouvrement', 'Étudier les demandes des petits commerçants et suivre les remboursements.'],
  ] },
  health: { companies: ['Clinique Aina Vao', 'Dispensaire Salama Tsara'], jobs: [
    ['Infirmier ou infirmière', 'soins infirmiers, premiers secours, vaccination', 'Donner les soins, préparer les consultations et tenir les dossiers des patients.'],
    ['Médecin généraliste', 'médecine générale, santé publique', 'Assurer les consultations et encadrer deux tournées rurales par mois.'],
    ['Sage-femme', 'obstétrique, santé communautaire, malgache', 'Suivre les grossesses, pratiquer les accouchements et conseiller les mères.'],
  ] },
  hospitality: { companies: ['Hôtel Lakana d’Or', 'Maki Évasion'], jobs: [
    ['Réceptionniste d’hôtel', 'réception hôtelière, gestion des réservations, anglais', 'Accueillir les voyageurs, gérer les arrivées et établir les factures.'],
    ['Cuisinier ou cuisinière', 'cuisine, pâtisserie, haccp', 'Préparer une carte de produits locaux pour soixante couverts.'],
    ['Guide touristique', 'guidage touristique, anglais, italien', 'Accompagner de petits groupes dans les parcs de la région.'],
  ] },
  hr: { companies: ['Talenta Vaovao', 'Groupe Ravintsara'], jobs: [
    ['Chargé(e) de recrutement', 'recrutement, sourcing, français', 'Publier les annonces, mener les entretiens et accueillir les nouveaux venus.'],
    ['Gestionnaire de paie', 'paie, déclarations sociales, excel', 'Établir 300 bulletins par mois et déposer les déclarations sociales.'],
    ['Assistant(e) RH', 'administration du personnel, droit du travail', 'Rédiger les contrats, suivre les congés et tenir les dossiers du personnel.'],
  ] },
  it: { companies: ['Kaody Studio', 'Tambajotra Systèmes'], jobs: [
    ['Développeur ou développeuse web', 'php, laravel, sql, git', 'Faire évoluer une plateforme de réservation et relire le code de l’équipe.'],
    ['Front-end developer', 'javascript, react, typescript', 'Build fast, accessible screens for a payment product used on low-cost phones.', 'en'],
    ['Technicien(ne) support informatique', 'support informatique, administration réseau, linux', 'Installer les postes, dépanner les utilisateurs et surveiller les sauvegardes.'],
  ] },
  legal: { companies: ['Cabinet Rariny & Associés', 'Étude Hitsiny'], jobs: [
    ['Juriste d’entreprise', 'droit des affaires, rédaction de contrats', 'Rédiger les contrats commerciaux et conseiller les directions.'],
    ['Assistant(e) juridique', 'droit des sociétés, veille juridique, word', 'Préparer les assemblées et accomplir les formalités au registre du commerce.'],
    ['Chargé(e) de contentieux', 'contentieux, droit foncier, recouvrement', 'Instruire les litiges et suivre les dossiers avec les avocats.'],
  ] },
  logistics: { companies: ['Sambo Fret', 'Entrepôts Lalana'], jobs: [
    ['Magasinier ou magasinière', 'gestion des stocks, inventaire, excel', 'Réceptionner la marchandise, préparer les sorties et tenir l’inventaire.'],
    ['Agent de transit', 'transit, dédouanement, incoterms', 'Monter les dossiers d’import et d’export et suivre les conteneurs.'],
    ['Acheteur ou acheteuse', 'achats, négociation, approvisionnement', 'Consulter les fournisseurs, comparer les offres et passer les commandes.'],
  ] },
  maintenance: { companies: ['Atelier Milina', 'Garage Kodiarana'], jobs: [
    ['Technicien(ne) de maintenance', 'maintenance préventive, électromécanique, dépannage', 'Entretenir les lignes de production et intervenir en cas de panne.'],
    ['Mécanicien(ne) automobile', 'mécanique automobile, permis b', 'Diagnostiquer et réparer les véhicules d’une flotte de quarante 4x4.'],
    ['Frigoriste', 'froid et climatisation, électricité', 'Installer et dépanner des chambres froides et des climatiseurs.'],
  ] },
  manual_work: { companies: ['Madio Services', 'Haingana Livraison'], jobs: [
    ['Chauffeur-livreur', 'permis b, livraison', 'Livrer les commerces de la ville et veiller à l’entretien du véhicule.'],
    ['Agent d’entretien', 'nettoyage', 'Nettoyer les bureaux et les parties communes, du lundi au vendredi.'],
    ['Mpandrafitra', 'menuiserie, lecture de plans', 'Manamboatra sy mametraka varavarana ary fanaka hazo.', 'mg'],
  ] },
  marketing: { companies: ['Agence Loko', 'Dokam Digital'], jobs: [
    ['Community manager', 'réseaux sociaux, création de contenu, canva', 'Animer les pages de cinq marques et répondre à leurs abonnés.'],
    ['Graphiste', 'graphisme, photoshop, illustrator', 'Créer affiches, emballages et visuels pour les réseaux sociaux.'],
    ['Chargé(e) de marketing digital', 'marketing digital, seo, meta ads', 'Lancer les campagnes, suivre leur coût et proposer des améliorations.'],
  ] },
  media: { companies: ['Studio Akon’ny Nosy', 'Teny Traductions'], jobs: [
    ['Monteur ou monteuse vidéo', 'montage vidéo, premiere pro, sous-titrage', 'Monter des reportages et les décliner en formats courts.'],
    ['Translator, English and Malagasy', 'traduction, anglais, malgache', 'Translate health and farming guides, and keep the shared glossary up to date.', 'en'],
    ['Journaliste', 'journalisme, photographie, français', 'Couvrir l’actualité économique de la région pour la radio et le web.'],
  ] },
  quality: { companies: ['Conserverie Voankazo', 'Épices du Levant Malagasy'], jobs: [
    ['Contrôleur ou contrôleuse qualité', 'contrôle qualité, traçabilité', 'Contrôler les lots à chaque étape et consigner les écarts.'],
    ['Responsable QHSE', 'hse, iso 9001, audit qualité', 'Faire vivre le système qualité et préparer les audits de certification.'],
    ['Assistant(e) qualité', 'haccp, assurance qualité, excel', 'Mettre à jour les procédures et former les équipes aux règles d’hygiène.'],
  ] },
  sales: { companies: ['Comptoir Tsena Soa', 'Varotra Distribution'], jobs: [
    ['Commercial(e) terrain', 'vente, prospection, négociation', 'Visiter les revendeurs de votre secteur et ouvrir de nouveaux comptes.'],
    ['Téléprospecteur ou téléprospectrice', 'télévente, crm, français', 'Appeler des professionnels et obtenir des rendez-vous pour les commerciaux.'],
    ['Mpivarotra', 'vente, tenue de caisse, malgache', 'Mandray sy manoro hevitra ny mpanjifa, ary mitana ny kesy.', 'mg'],
  ] },
  science: { companies: ['Laboratoire Fikarohana Plus', 'Bureau Ala Velona'], jobs: [
    ['Technicien(ne) de laboratoire', 'analyses de laboratoire, microbiologie, chimie', 'Analyser des échantillons d’eau et d’aliments et valider les résultats.'],
    ['Cartographe', 'sig, télédétection', 'Cartographier le couvert forestier à partir d’images satellites.'],
    ['Chargé(e) d’études environnementales', "étude d'impact, biodiversité, rédaction de rapports", 'Conduire les inventaires de terrain et rédiger les études d’impact.'],
  ] },
  security: { companies: ['Ambina Sécurité', 'Aro Mafy Protection'], jobs: [
    ['Agent de sécurité', "gardiennage, contrôle d'accès", 'Contrôler les entrées d’un site industriel et effectuer les rondes.'],
    ['Opérateur ou opératrice de vidéosurveillance', 'vidéosurveillance, français', 'Surveiller les écrans, lever les doutes et alerter les équipes.'],
    ['Chef de poste', "gardiennage, sécurité incendie, gestion d'équipe", 'Organiser les tours de garde de douze agents et rendre compte au client.'],
  ] },
  social: { companies: ['Association Tanana Mifandray', 'ONG Rano Madio Ho Anao'], jobs: [
    ['Animateur ou animatrice communautaire', 'mobilisation communautaire, sensibilisation, malgache', 'Animer les réunions de village sur l’eau et l’hygiène.'],
    ['Monitoring and evaluation officer', 'suivi-évaluation, kobotoolbox, anglais', 'Track the programme’s indicators and write the quarterly reports to donors.', 'en'],
    ['Assistant(e) social(e)', "travail social, protection de l'enfance", 'Accompagner les familles et suivre le retour des enfants à l’école.'],
  ] },
  telecom: { companies: ['Onjam-peo Réseaux', 'Tariby Fibre'], jobs: [
    ['Technicien(ne) fibre optique', 'fibre optique, câblage, permis b', 'Raccorder les abonnés et mesurer la qualité des lignes.'],
    ['Ingénieur(e) réseaux mobiles', 'réseaux mobiles, faisceaux hertziens', 'Mettre en service de nouveaux sites et améliorer la couverture.'],
    ['Superviseur(e) réseau', 'supervision réseau, cisco, tcp-ip', 'Surveiller les alarmes et coordonner les interventions.'],
  ] },
  textile_crafts: { companies: ['Atelier Landy Soa', 'Confection Kofehy'], jobs: [
    ['Mpanjaitra', 'couture, machine à coudre', 'Manjaitra akanjon-jaza amin’ny milina ary manamarina ny kalitaony.', 'mg'],
    ['Modéliste', 'patronage, lectra, couture', 'Créer les patrons, grader les tailles et valider les prototypes.'],
    ['Chef d’atelier raphia', "vannerie, broderie, gestion d'équipe", 'Répartir les commandes entre trente artisanes et contrôler les finitions.'],
  ] },
};
