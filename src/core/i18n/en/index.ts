import archive from './archive.json';
import attachments from './attachments.json';
import browse from './browse.json';
import camera from './camera.json';
import cards from './cards.json';
import journal from './journal.json';
import purchases from './purchases.json';
import settings from './settings.json';
import sync from './sync.json';
import ui from './ui.json';

export const en = {
  archive,
  attachments,
  browse,
  camera,
  cards,
  journal,
  purchases,
  settings,
  sync,
  ui,
  errors: {
    ...archive.errors,
    ...attachments.errors,
    ...browse.errors,
    ...camera.errors,
    ...cards.errors,
    ...journal.errors,
    ...purchases.errors,
    ...settings.errors,
    ...sync.errors,
    ...ui.errors,
  },
};
