import { connect, databaseName } from '../server/database.js';

const onServer = async (url, statement) => {
  const server = connect(new URL(`/${new URL(url).search}`, url).href);
  try {
    await server.raw(statement, [databaseName(url)]);
  } finally {
    await server.destroy();
  }
};

export const createDatabase = url =>
  onServer(url, 'CREATE DATABASE IF NOT EXISTS ??');

export const dropDatabase = url => onServer(url, 'DROP DATABASE IF EXISTS ??');
