import { bilingual } from './bilingual';

export const settings = bilingual({
  en: {
    title: 'Settings',
    role: { admin: 'Admin', member: 'Member' },
    preferences: 'Preferences',
    language: 'Language',
    unit: 'Dimension unit',
    units: { cm: 'Centimetres', in: 'Inches' },
    currency: 'Default currency',
    password: {
      change: 'Change password',
      hint: 'Your other devices will have to sign in again.',
      current: 'Current password',
      changed: 'Password changed',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out?',
      message: 'Inventories and photos are removed from this device. They stay on the server.',
      pendingTitle: 'Sign out and lose unsynced work?',
      pendingMessage: 'Not yet sent to the server: {{pending}}. Signing out erases this work for good.',
      anyway: 'Sign out and erase',
    },
  },
  fr: {
    title: 'Réglages',
    role: { admin: 'Administrateur', member: 'Membre' },
    preferences: 'Préférences',
    language: 'Langue',
    unit: 'Unité des dimensions',
    units: { cm: 'Centimètres', in: 'Pouces' },
    currency: 'Devise par défaut',
    password: {
      change: 'Changer le mot de passe',
      hint: 'Vos autres appareils devront se reconnecter.',
      current: 'Mot de passe actuel',
      changed: 'Mot de passe modifié',
    },
    signOut: {
      action: 'Se déconnecter',
      title: 'Se déconnecter ?',
      message: 'Les inventaires et les photos sont retirés de cet appareil. Ils restent sur le serveur.',
      pendingTitle: 'Se déconnecter et perdre le travail non synchronisé ?',
      pendingMessage:
        'En attente d’envoi au serveur : {{pending}}. La déconnexion efface définitivement ce travail.',
      anyway: 'Effacer et quitter',
    },
  },
});
