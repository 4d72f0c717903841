import { z } from 'zod';

/** What RFC 5322 allows, unquoted, between the dots before the @. */
const WORD = "[\\w!#$%&'*+/=?^`{|}~-]+";
/** Of any script. Which of them a domain may hold is for the server to say. */
const LETTER = 'a-z\\u00b7-\\u1fff\\u3005-\\uffff';
const ADDRESS = new RegExp(
  `^${WORD}(\\.${WORD})*@([${LETTER}\\d][${LETTER}\\d-]*\\.)+[${LETTER}][${LETTER}\\d-]+$`,
);

/** An address in any case or width, with any spaces around it. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((address) => address.replaceAll('。', '.'))
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long.')
  .pipe(
    z.email({
      pattern: ADDRESS,
      error: 'Enter an e-mail address, like name@example.com.',
    }),
  );
