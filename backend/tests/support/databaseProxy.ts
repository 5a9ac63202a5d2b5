import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';
import { addCleanup } from './cleanup';

/** Starts a loopback TCP proxy to PostgreSQL, so that a test can fail its own connections. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const links = new Set();
  let fault;
  let delayRule;

  function createLink(client) {
    const server = connect(target);
    const link = { client, server, isSilent: fault === 'silent', delay: undefined };

    function forward(direction, action) {
      if (link.delay?.direction === direction) link.delay.actions.push(action);
      else if (!link.isSilent) action();
    }

    client.on('data', chunk => {
      if (delayRule && chunk.includes(delayRule.statementName)) {
        link.delay = { direction: delayRule.direction, actions: [] };
        delayRule.link = link;
        delayRule = undefined;
      }
      forward('request', () => server.write(chunk));
    });
    server.on('data', chunk => forward('response', () => client.write(chunk)));
    client.on('error', () => {}).on('close', () => forward('request', () => server.end()));
    server.on('error', () => {}).on('close', () => forward('response', () => client.end()));
    return link;
  }

  function destroyLinks() {
    for (const { client, server } of links) {
      client.destroy();
      server.destroy();
    }
    links.clear();
  }

  const listener = createServer({ noDelay: true }, client => {
    if (fault === 'reset') client.destroy();
    else links.add(createLink(client));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => {
    listener.close();
    destroyLinks();
  });

  const credentials = `${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}`;
  return {
    url: `postgresql://${credentials}@127.0.0.1:${listener.address().port}/${database}`,

    /** `reset` closes connections. `silent` discards their traffic, and they never recover. */
    startOutage(kind: 'reset' | 'silent') {
      fault = kind;
      if (kind === 'reset') destroyLinks();
      for (const link of links) link.isSilent = true;
    },

    endOutage() {
      fault = undefined;
    },

    /** Delays the request or the response of the next execution of a prepared statement. */
    delayStatement(statementName, direction: 'request' | 'response') {
      const rule = (delayRule = { statementName, direction, link: undefined });
      return {
        isDelaying: () => rule.link?.delay.actions.length > 0,
        hasServerClosed: () => rule.link.server.closed,
        release() {
          const { actions } = rule.link.delay;
          rule.link.delay = undefined;
          for (const action of actions) action();
        },
      };
    },
  };
}
