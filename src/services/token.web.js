// A browser has no secure store. The server's content security policy keeps other sites' scripts away from this.
const KEY = 'quiz-learning:token';

export const readToken = async () => localStorage.getItem(KEY);

export const saveToken = async (token) => localStorage.setItem(KEY, token);

export const forgetToken = async () => localStorage.removeItem(KEY);
