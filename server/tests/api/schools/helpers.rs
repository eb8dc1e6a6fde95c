//! Set-up and requests for tests of the school import and search.

use hallnote_server::schools::import::{ImportSummary, import_schools};
use sqlx::PgPool;

pub const PLAIN_FILE: &str = "schoolCode,officeCode,name,kind,lat,lng,address
S1,O1,Hanbit High School,high,37.55,126.92,1 Hanbit Road
S2,O1,Pine Middle School,middle,35.1,129.04,2 Pine Street
";

pub const KOREAN_FILE: &str =
    "학교ID,학교명,학교급구분,소재지지번주소,소재지도로명주소,시도교육청코드,위도,경도
K1,별숲고등학교,고등학교,별숲시 별동 1,별숲시 별빛로 1,100,37.5,127.1
K2,달내중학교,중학교,달내시 달동 2,,100,36.5,127.2
K3,해뜰초등학교,초등학교,해뜰시 해동 3,해뜰시 햇살로 3,100,35.5,127.3
";

pub const HIFLD_FILE: &str =
    "Long,Lat,NCESID,NAME,ADDRESS,CITY,STATE,LATITUDE,LONGITUDE,LEVEL_,DISTRICTID
-81.5,28.5,009900000001,HERON BAY HIGH,1 HERON WAY,HERON BAY,FL,28.5,-81.5,HIGH,0099000
-81.6,28.6,009900000002,HERON BAY PRESCHOOL,2 HERON WAY,HERON BAY,FL,28.6,-81.6,OTHER,0099000
";

pub async fn import_text(pool: &PgPool, text: &str) -> ImportSummary {
    import_schools(pool, text.as_bytes()).await.unwrap()
}

pub async fn list_stored_schools(pool: &PgPool) -> Vec<String> {
    sqlx::query_scalar(
        "select concat_ws('|', school_code, office_code, name, kind, lat, lng, address)
         from schools order by school_code",
    )
    .fetch_all(pool)
    .await
    .unwrap()
}
