import {normalizeText} from '../../../../core/text/normalizeText';

const LEGAL_FORM =
  /( (inc|incorporated|corp|corporation|co|ltd|limited|llc|llp|plc|pty|gmbh|ag|kg|se|sa|sas|sarl|sl|srl|spa|lda|bv|nv|ab|as|oy))+$|株式会社|有限公司/g;

/** Returns one key for `Kumo Labs`, `KUMO LABS, Inc.` and `KumoLabs`. */
export function getOrganizationKey(name: string): string {
  return normalizeText(name)
    .replace(/\./g, '')
    .replace(/[^\p{L}\p{M}\p{N}+#]+/gu, ' ')
    .trim()
    .replace(LEGAL_FORM, '')
    .replace(/^the | and | /g, '');
}
