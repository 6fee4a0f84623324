import logins from '../../dev/logins.json';

export const [thirdYearLogin, freshmanLogin, edgeCaseLogin] = logins;
