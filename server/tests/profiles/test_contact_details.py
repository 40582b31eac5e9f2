import pytest

from teeyori.features.profiles.contact_details import contains_contact_details


@pytest.mark.parametrize(
    "text",
    [
        "090-1234-5678",
        "電話は09012345678まで",
        "０９０ー１２３４ー５６７８",
        "080 1234 5678 18時以降",
        "03(1234)5678",
        "0467-12-3456",
        "0120-123-456",
        "+81 90 1234 5678",
        "〇九〇一二三四五六七八",
        "0 9 0 1 2 3 4 5 6 7 8",
        "090\u200b1234\u200b5678",
    ],
)
def test_phone_number_is_detected(text):
    assert contains_contact_details(text)


@pytest.mark.parametrize(
    "text",
    [
        "taro@example.com",
        "ｔａｒｏ＠ｅｘａｍｐｌｅ．ｃｏｍ",
        "taro (at) gmail",
        "taro at example dot com",
        "HTTPS://EXAMPLE.TEST",
        "www.example.test",
        "詳しくはexample.co.jpへ",
        "example.me/taro",
    ],
)
def test_email_address_or_url_is_detected(text):
    assert contains_contact_details(text)


@pytest.mark.parametrize(
    "text",
    [
        "LINE ID: tarogolf",
        "my line id is tarogolf",
        "LINEID tarogolf",
        "ＬＩＮＥ　ＩＤ：ｔａｒｏ１２３",
        "LINE: tarogolf",
        "add me on LINE taro123",
        "連絡はライン→tarogolfまで",
        "ラインのIDはtarogolfです",
        "らいん taro_golf",
        "インスタはtaro.golfです",
        "インスタ taro_golf",
        "Instagram: tarogolf",
        "IG @tarogolf",
        "カカオ「taro90」",
        "ID: taro123",
    ],
)
def test_messenger_id_is_detected(text):
    assert contains_contact_details(text)


@pytest.mark.parametrize(
    "text",
    [
        "Shot 45-48 today",
        "Last rounds: 102 98 100 105 99",
        "102-100-105-1001",
        "4 5 3 6 4 4 5 3 5 4 4 5",
        "Driver 230-250 yards, 6,800 yd from the back",
        "+12 on the front, +8 on the back",
        "Free on 2027-01-16 08:24",
        "01/16 01/17 01/23",
        "２０２７年１月１６日 ８：２４スタート",
        "Gross 90.Net 72",
        "Great day.Me and my dad",
        "Tee off @8:24",
        "ラウンド@千葉",
        "The putt was on line all the way",
        "Right on line 150yd out",
        "Putting line: perfect",
        "Line: left edge, a little firm",
        "Best line par5 ever",
        "My line idea was wrong",
        "Deadline: Friday",
        "フックラインが苦手です",
        "パットのラインは2mの下り",
        "ラインはOKでした",
        "インスタ映えするコース",
        "LINE交換は会ってからでお願いします",
        "LINE IDは教えていません",
        "ID verified and ready to play",
    ],
)
def test_golf_text_is_accepted(text):
    assert not contains_contact_details(text)
