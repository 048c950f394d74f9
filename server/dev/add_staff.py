"""Makes a signed-up user staff of all of a brand's stores, with no invitation."""

import argparse
from uuid import UUID

from sqlalchemy import create_engine, select
from sqlalchemy.orm import Session

from ambertill.clock import get_system_time
from ambertill.database import build_driver_url
from ambertill.models.accounts import User
from ambertill.models.staff import Role, StaffMember, StaffStatus
from ambertill.models.stores import Store
from dev.databases import get_database_url


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("brand_id", type=UUID)
    parser.add_argument("email")
    parser.add_argument("role", type=Role, choices=list(Role))
    arguments = parser.parse_args()

    with Session(create_engine(build_driver_url(get_database_url()))) as session, session.begin():
        store_ids = session.scalars(select(Store.id).where(Store.brand_id == arguments.brand_id))
        staff_member = StaffMember(
            brand_id=arguments.brand_id,
            user_id=session.scalars(select(User.id).where(User.email == arguments.email)).one(),
            email=arguments.email,
            role=arguments.role,
            store_ids=list(store_ids),
            status=StaffStatus.ACTIVE,
            created_at=get_system_time(),
        )
        session.add(staff_member)


if __name__ == "__main__":
    main()
