"""Create the tables of Celery's broker, and secure the tables that only jobs write.

Kombu would create its tables and queue on first use, but fails if two processes do so at once.
"""

from alembic import op

from migrations.policies import enable_row_level_security

revision = "0008"
down_revision = "0007"

CREATE_BROKER = """
CREATE SEQUENCE queue_id_sequence;
CREATE SEQUENCE message_id_sequence AS integer CYCLE;

CREATE TABLE kombu_queue (id integer PRIMARY KEY, name varchar(200) UNIQUE);
CREATE TABLE kombu_message (
    id integer PRIMARY KEY,
    visible boolean,
    timestamp timestamp,
    payload text NOT NULL,
    version smallint NOT NULL,
    queue_id integer REFERENCES kombu_queue
);

INSERT INTO kombu_queue VALUES (nextval('queue_id_sequence'), 'celery');
"""


def upgrade() -> None:
    op.execute(CREATE_BROKER)
    op.execute("GRANT SELECT, DELETE ON kombu_message TO homeround_job")
    op.execute("GRANT SELECT ON periodic_job_run TO homeround_request")
    op.execute("GRANT SELECT, INSERT, UPDATE ON periodic_job_run TO homeround_job")
    enable_row_level_security("handled_deadline", job_privileges="SELECT, INSERT, DELETE")
