import de from './de.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import pt from './pt.json';

/** Metro's inline requires evaluate this module on first use, so an English launch skips it. */
export const TRANSLATIONS = {de, es, fr, it, pt};
