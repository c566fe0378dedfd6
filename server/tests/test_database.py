from sqlalchemy import func, select

from covewatch.database import begin_connection, open_session_factory

TRANSACTION_ID_STATEMENT = select(func.txid_current())


async def test_session_has_a_transaction_on_a_connection_that_was_used_with_autocommit(database_url):
    async with open_session_factory(database_url) as session_factory:
        async with begin_connection(session_factory, isolation_level="AUTOCOMMIT") as connection:
            await connection.execute(TRANSACTION_ID_STATEMENT)

        async with session_factory() as session:
            assert await session.scalar(TRANSACTION_ID_STATEMENT) == await session.scalar(TRANSACTION_ID_STATEMENT)
