import axios, {type AxiosInstance, type CreateAxiosDefaults} from 'axios';

/** Applies `timeout` to the whole request. axios alone lets a body that trickles in run forever. */
export function createHttpClient(options: CreateAxiosDefaults & {timeout: number}): AxiosInstance {
  const client = axios.create(options);
  client.interceptors.request.use(config => ({
    ...config,
    signal: AbortSignal.timeout(config.timeout ?? options.timeout),
  }));
  return client;
}
