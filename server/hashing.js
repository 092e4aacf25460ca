import { hash } from 'node:crypto';

export const sha256 = (text) => hash('sha256', text, 'base64url');

/** 72 bits: enough to tell one version of some content from another. */
export const shortHash = (text) => sha256(text).slice(0, 12);
