//! The detached CMS signature of a PAdES B-B seal.

use aws_lc_rs::digest::{SHA256, digest};
use cms::cert::{CertificateChoices, IssuerAndSerialNumber};
use cms::content_info::{CmsVersion, ContentInfo};
use cms::signed_data::{
    EncapsulatedContentInfo, SignedAttributes, SignedData, SignerIdentifier, SignerInfo,
};
use der::asn1::{ObjectIdentifier, OctetString};
use der::oid::db::rfc5911;
use der::{Any, Encode, EncodeValue, Tagged};
use x509_cert::attr::Attribute;
use x509_cert::spki::AlgorithmIdentifierOwned;

use super::SealKey;
use crate::PdfError;

/// Returns the DER of a `SignedData` over the content whose digest is `content_digest`.
pub(super) fn create_signed_data(
    content_digest: &[u8],
    key: &SealKey,
) -> Result<Vec<u8>, PdfError> {
    let signer_info = create_signer_info(content_digest, key)?;
    let certificates: Vec<CertificateChoices> = std::iter::once(&key.certificate)
        .chain(&key.issuers)
        .cloned()
        .map(CertificateChoices::Certificate)
        .collect();
    let signed_data = SignedData {
        version: CmsVersion::V1,
        digest_algorithms: vec![signer_info.digest_alg.clone()].try_into()?,
        encap_content_info: EncapsulatedContentInfo {
            econtent_type: rfc5911::ID_DATA,
            econtent: None,
        },
        certificates: Some(certificates.try_into()?),
        crls: None,
        signer_infos: vec![signer_info].try_into()?,
    };
    let content_info = ContentInfo {
        content_type: rfc5911::ID_SIGNED_DATA,
        content: Any::encode_from(&signed_data)?,
    };
    Ok(content_info.to_der()?)
}

fn create_signer_info(content_digest: &[u8], key: &SealKey) -> Result<SignerInfo, PdfError> {
    let attributes = create_signed_attributes(content_digest, key)?;
    let signature = key.sign_message(&attributes.to_der()?)?;
    let certificate = key.certificate.tbs_certificate();
    Ok(SignerInfo {
        version: CmsVersion::V1,
        sid: SignerIdentifier::IssuerAndSerialNumber(IssuerAndSerialNumber {
            issuer: certificate.issuer().clone(),
            serial_number: certificate.serial_number().clone(),
        }),
        digest_alg: AlgorithmIdentifierOwned {
            oid: key.scheme.digest_oid,
            parameters: None,
        },
        signed_attrs: Some(attributes),
        signature_algorithm: key.scheme.signature_algorithm.clone(),
        signature: OctetString::new(signature)?,
        unsigned_attrs: None,
    })
}

/// PAdES forbids the signing-time attribute: the time is the signature dictionary's `/M`.
fn create_signed_attributes(content_digest: &[u8], key: &SealKey) -> der::Result<SignedAttributes> {
    let certificate_hash = OctetString::new(digest(&SHA256, &key.certificate.to_der()?).as_ref())?;
    // SigningCertificateV2 { certs: [ESSCertIDv2 { certHash }] }, whose default hash is SHA-256.
    let signing_certificate = vec![vec![vec![certificate_hash]]];
    vec![
        create_attribute(rfc5911::ID_CONTENT_TYPE, &rfc5911::ID_DATA)?,
        create_attribute(
            rfc5911::ID_MESSAGE_DIGEST,
            &OctetString::new(content_digest)?,
        )?,
        create_attribute(rfc5911::ID_AA_SIGNING_CERTIFICATE_V_2, &signing_certificate)?,
    ]
    .try_into()
}

fn create_attribute(
    oid: ObjectIdentifier,
    value: &(impl Tagged + EncodeValue),
) -> der::Result<Attribute> {
    let values = vec![Any::encode_from(value)?].try_into()?;
    Ok(Attribute { oid, values })
}
