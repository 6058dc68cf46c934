// What each worker thread runs.
import { Refusal } from '../http/errors.js';

export default async ({ href, name, args }) => {
  const { [name]: work } = await import(href);
  try {
    return { answer: await work(...args) };
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    // An error loses its class and fields between threads.
    return {
      refusal: [error.status, error.code, error.message, error.details],
    };
  }
};
