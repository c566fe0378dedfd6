import {
  createConcurrently,
  KillOnSignal,
  KillOthers,
  LogError,
  Logger,
  LogOutput,
  type ConcurrentlyCommandInput
} from 'concurrently'
import { spawn } from 'node:child_process'

/** Runs `commands` with prefixed output until one exits or this process gets a signal. Resolves to an exit code. */
export function runCommands(commands: ConcurrentlyCommandInput[]): Promise<number> {
  const logger = new Logger({})
  const { result } = createConcurrently(commands, {
    controllers: [
      new LogError({ logger }),
      new LogOutput({ logger }),
      new KillOnSignal({ process }),
      new KillOthers({ conditions: ['failure', 'success'], killSignal: 'SIGTERM', logger })
    ],
    logger,
    outputStream: process.stdout,
    prefixColors: ['auto'],
    // In the terminal's process group a child gets Ctrl-C twice, and uvicorn aborts its shutdown on the second.
    spawn: (command, options) => spawn(command, { ...options, detached: true, shell: true })
  })

  // `result` rejects when a command fails; that command has already printed the cause.
  return result.then(
    () => 0,
    () => 1
  )
}
