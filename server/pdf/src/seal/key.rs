//! The private key and certificate that seal documents.

use aws_lc_rs::digest;
use chrono::{DateTime, Datelike, TimeDelta, Utc};
use der::asn1::ObjectIdentifier;
use der::oid::db::rfc5912;
use der::{Any, Decode};
use itertools::Itertools;
use rcgen::{CertificateParams, DistinguishedName, DnType, KeyPair, KeyUsagePurpose, SigningKey};
use x509_cert::Certificate;
use x509_cert::spki::AlgorithmIdentifierOwned;
use x509_cert::time::Time;

const GENERATED_COMMON_NAME: &str = "Curbsign document seal";
const GENERATED_VALIDITY: TimeDelta = TimeDelta::days(30 * 365);

/// Keeps a new certificate valid for a reader whose clock is behind.
const GENERATED_BACKDATING: TimeDelta = TimeDelta::days(1);

/// Room in the CMS structure for its attributes and an RSA-8192 signature.
const SIGNED_DATA_OVERHEAD_BYTES: usize = 1536;

#[derive(Debug, thiserror::Error)]
pub enum SealKeyError {
    #[error("the seal key or certificate is not valid PEM: {0}")]
    InvalidPem(#[from] pem::PemError),
    #[error("the seal key is not an unencrypted RSA, P-256 or P-384 private key")]
    UnsupportedKey,
    #[error("cannot parse the seal certificate: {0}")]
    InvalidCertificate(#[from] der::Error),
    #[error("no seal certificate matches the seal key")]
    Mismatch,
    #[error("the seal certificate expired at {0}")]
    Expired(DateTime<Utc>),
    #[error("the seal certificate is not valid before {0}")]
    NotYetValid(DateTime<Utc>),
    #[error("cannot generate a seal key: {0}")]
    Generate(#[from] rcgen::Error),
}

pub struct SealKeyPem {
    pub key: String,
    pub certificate: String,
}

pub struct SealKey {
    key_pair: KeyPair,
    pub(super) scheme: SignatureScheme,
    pub(super) certificate: Certificate,
    pub(super) issuers: Vec<Certificate>,
    pub(super) max_signed_data_length: usize,
}

pub(super) struct SignatureScheme {
    digest: &'static digest::Algorithm,
    pub digest_oid: ObjectIdentifier,
    pub signature_algorithm: AlgorithmIdentifierOwned,
}

impl SealKey {
    /// Reads a PKCS #8, PKCS #1 or SEC 1 key and its certificate chain, in any order. The key's own
    /// certificate must be valid at `now`.
    pub fn from_pem(
        key_pem: &str,
        certificate_chain_pem: &str,
        now: DateTime<Utc>,
    ) -> Result<Self, SealKeyError> {
        let key_pair = decode_pem_blocks(key_pem, "PRIVATE KEY")?
            .into_iter()
            .find_map(|der| KeyPair::try_from(der).ok())
            .ok_or(SealKeyError::UnsupportedKey)?;
        let scheme = select_scheme(&key_pair).ok_or(SealKeyError::UnsupportedKey)?;
        let chain_der = decode_pem_blocks(certificate_chain_pem, "CERTIFICATE")?;
        let mut issuers: Vec<Certificate> = chain_der
            .iter()
            .map(|der| Certificate::from_der(der))
            .try_collect()?;
        let index = issuers
            .iter()
            .position(|certificate| is_certificate_of(certificate, &key_pair));
        let certificate = issuers.remove(index.ok_or(SealKeyError::Mismatch)?);
        check_validity(&certificate, now)?;
        // The signer's identifier repeats a part of its certificate.
        let max_signed_data_length = 2 * chain_der.concat().len() + SIGNED_DATA_OVERHEAD_BYTES;
        Ok(Self {
            key_pair,
            scheme,
            certificate,
            issuers,
            max_signed_data_length,
        })
    }

    pub(super) fn create_digest_context(&self) -> digest::Context {
        digest::Context::new(self.scheme.digest)
    }

    pub(super) fn sign_message(&self, message: &[u8]) -> Result<Vec<u8>, rcgen::Error> {
        self.key_pair.sign(message)
    }
}

/// Generates a P-256 key with a self-signed certificate.
pub fn generate_seal_key_pem(now: DateTime<Utc>) -> Result<SealKeyPem, SealKeyError> {
    let [not_before, not_after] = [now - GENERATED_BACKDATING, now + GENERATED_VALIDITY]
        .map(|time| rcgen::date_time_ymd(time.year(), time.month() as u8, time.day() as u8));
    let mut parameters = CertificateParams::default();
    parameters.not_before = not_before;
    parameters.not_after = not_after;
    parameters.distinguished_name = DistinguishedName::new();
    parameters
        .distinguished_name
        .push(DnType::CommonName, GENERATED_COMMON_NAME);
    parameters.key_usages = vec![
        KeyUsagePurpose::DigitalSignature,
        KeyUsagePurpose::ContentCommitment,
    ];
    let key_pair = KeyPair::generate_for(&rcgen::PKCS_ECDSA_P256_SHA256)?;
    Ok(SealKeyPem {
        certificate: parameters.self_signed(&key_pair)?.pem(),
        key: key_pair.serialize_pem(),
    })
}

/// Returns the distinct DER contents of the blocks whose label ends with `label_suffix`.
fn decode_pem_blocks(text: &str, label_suffix: &str) -> Result<Vec<Vec<u8>>, pem::PemError> {
    Ok(pem::parse_many(text)?
        .into_iter()
        .filter(|block| block.tag().ends_with(label_suffix))
        .map(pem::Pem::into_contents)
        .unique()
        .collect())
}

fn select_scheme(key_pair: &KeyPair) -> Option<SignatureScheme> {
    let algorithm = key_pair.algorithm();
    let sha256 = (&digest::SHA256, rfc5912::ID_SHA_256);
    let sha384 = (&digest::SHA384, rfc5912::ID_SHA_384);
    let ((digest, digest_oid), oid, parameters) = if algorithm == &rcgen::PKCS_ECDSA_P256_SHA256 {
        (sha256, rfc5912::ECDSA_WITH_SHA_256, None)
    } else if algorithm == &rcgen::PKCS_ECDSA_P384_SHA384 {
        (sha384, rfc5912::ECDSA_WITH_SHA_384, None)
    } else if algorithm == &rcgen::PKCS_RSA_SHA256 {
        (
            sha256,
            rfc5912::SHA_256_WITH_RSA_ENCRYPTION,
            Some(Any::null()),
        )
    } else {
        return None;
    };
    Some(SignatureScheme {
        digest,
        digest_oid,
        signature_algorithm: AlgorithmIdentifierOwned { oid, parameters },
    })
}

fn is_certificate_of(certificate: &Certificate, key_pair: &KeyPair) -> bool {
    let public_key = &certificate
        .tbs_certificate()
        .subject_public_key_info()
        .subject_public_key;
    public_key.raw_bytes() == key_pair.public_key_raw()
}

fn check_validity(certificate: &Certificate, now: DateTime<Utc>) -> Result<(), SealKeyError> {
    let validity = certificate.tbs_certificate().validity();
    let convert_time =
        |time: Time| -> DateTime<Utc> { DateTime::UNIX_EPOCH + time.to_unix_duration() };
    let (not_before, not_after) = (
        convert_time(validity.not_before),
        convert_time(validity.not_after),
    );
    if now < not_before {
        return Err(SealKeyError::NotYetValid(not_before));
    }
    if now > not_after {
        return Err(SealKeyError::Expired(not_after));
    }
    Ok(())
}
