mod dates;
mod initials;
mod lookalikes;
mod roles;
mod signatures;
mod sketch;
mod tables;
