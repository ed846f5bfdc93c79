import { found, idField, parseInput, requireDuty, type Duty } from '@haulgate/domain';
import { noContentReply, refusalReply } from '@haulgate/domain/replies';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Caller, Context } from '../core/context';
import { serialize, type Serializable } from '../core/jsonText';
import { identifyCaller } from '../services/auth/identifyCaller';
import type { UseCase } from '../services/shipments/writePath';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface Contract<Input, Reply> {
  call: `${Method} /${string}`;
  summary: string;
  /** The query string of a GET, and the body of anything else. */
  input?: z.ZodType<Input>;
  /** Without one, the route answers 204. */
  reply?: z.ZodType<Reply>;
}

interface Exchange {
  context: Context;
  request: FastifyRequest;
  response: FastifyReply;
}

export interface Route extends Contract<unknown, unknown> {
  isPublic?: boolean;
  duty?: Duty;
  answer: (exchange: Exchange) => Promise<unknown>;
}

const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

const rawInput = (request: FastifyRequest) =>
  ['GET', 'HEAD'].includes(request.method)
    ? withoutBlanks(request.query as object)
    : (request.body ?? {});

const readInput = <Input>({ input }: Contract<Input, unknown>, request: FastifyRequest) =>
  (input && parseInput(input, rawInput(request))) as Input;

const pathId = idField();

/** A route for signed-in users. Its path may hold one `:id`. */
export function route<Input = undefined, Reply = void>(
  contract: Contract<Input, Reply> & { duty?: Duty },
  handle: (
    call: Exchange & { caller: Caller; id: string; input: Input },
  ) => Promise<Serializable<NoInfer<Reply>>>,
): Route {
  return {
    ...contract,
    async answer(exchange) {
      const { context, request } = exchange;
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const caller = await identifyCaller(context, token);
      if (contract.duty) requireDuty(caller, contract.duty);
      const params = request.params as { id?: string };
      const id = params.id === undefined ? '' : found(pathId.safeParse(params.id).data, 'record');
      return handle({ ...exchange, caller, id, input: readInput(contract, request) });
    },
  };
}

export function publicRoute<Input = undefined, Reply = void>(
  contract: Contract<Input, Reply>,
  handle: (call: Exchange & { input: Input }) => Promise<NoInfer<Reply>>,
): Route {
  const answer = async (exchange: Exchange) =>
    handle({ ...exchange, input: readInput(contract, exchange.request) });
  return { ...contract, isPublic: true, answer };
}

/** A route into the write path, which parses the body itself once role and version have passed. */
export function stepRoute<Reply>(
  contract: Contract<undefined, Reply>,
  useCase: UseCase<Serializable<NoInfer<Reply>>>,
): Route {
  const unparsed = route(contract, ({ context, caller, id, request }) =>
    useCase.run(context, caller, id, rawInput(request)),
  );
  return { ...unparsed, input: useCase.input };
}

export function registerRoutes(scope: FastifyInstance, context: Context, routes: Route[]): void {
  // The schemas are here for /openapi.json. Each route parses its own input, after it knows who calls.
  scope.setValidatorCompiler(() => () => true);
  scope.setSerializerCompiler(() => serialize);

  for (const { call, summary, input, reply, isPublic, answer } of routes) {
    const [method, url] = call.split(' ') as [Method, string];
    scope.route({
      method,
      url,
      schema: {
        summary,
        security: isPublic ? [] : [{ bearer: [] }],
        ...(input && { [method === 'GET' ? 'querystring' : 'body']: input }),
        response: { ...(reply ? { 200: reply } : { 204: noContentReply }), default: refusalReply },
      },
      async handler(request, response) {
        const body = await answer({ context, request, response });
        return reply ? body : response.status(204).send();
      },
    });
  }
}
