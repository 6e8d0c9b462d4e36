import { splitTerms } from '../../text/patterns';

/** Cities that invitations name beside the company, beyond those in the time zone database. */
export const CITY_NAMES = splitTerms(`
  atlanta, austin, boston, charlotte, miami, minneapolis, nashville, new york, nyc, portland,
  san francisco, seattle, washington, ottawa, belfast, bristol, cambridge, cardiff, edinburgh,
  leeds, liverpool, nottingham, oxford, sheffield, frankfurt, stuttgart, ahmedabad, bangalore,
  chennai, coimbatore, gurgaon, gurugram, jaipur, kochi, kolkata, noida, pune, guangzhou, hangzhou,
  nanjing, shenzhen, suzhou, wuhan, emea, apac, latam, europe, asia, usa, uae, 广州, 杭州, 南京,
  苏州, 成都, 重庆, 武汉, 西安, 天津, 长沙, 郑州, 合肥, 济南, 青岛, 厦门, 福州, 宁波, 无锡, 东莞,
  佛山, 珠海, 沈阳, 大连, 长春, 哈尔滨, 昆明, 南昌, 南宁, 贵阳, 太原, 石家庄, 新北, 桃园, 新竹,
  台中, 台南, 高雄
`);
